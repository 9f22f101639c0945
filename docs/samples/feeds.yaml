# Polled in this order, so films arrive before the charts that name them.
- kind: titles
  source: titles.csv

- kind: episodes
  source: episodes.csv
  schedule: "0 */6 * * *"

- name: Monday finals
  kind: charts
  source: chart.csv # or a folder, or a URL
  schedule: "*/10 * * * MON-WED"
  map: { theaters: Thtrs. }
  set: { final: true }
