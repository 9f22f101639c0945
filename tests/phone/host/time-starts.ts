// For the bench: prints the median time that each phone takes from starting to showing this weekend's first opener.
import { call, elapsed, medians } from "@/bench/harness";
import { newPhone } from "./phone";

const ROUNDS = 7;

const timing =
  ({ bundles, server }) =>
  async () => {
    const { openers } = await call(server, "/predictions/current?tz=Europe/Berlin");
    const phone = newPhone("android", server.url, { bundles });
    const startUp = () => {
      phone.start();
      return phone.sees(openers[0].name);
    };
    return elapsed(startUp).finally(phone.quit);
  };

void medians(ROUNDS, ...JSON.parse(process.argv[2]).map(timing)).then((times) => console.log(JSON.stringify(times)));
