/** Differs between any two builds of the app, since its scripts are named by a hash of their content. */
export const BUILD = [...document.querySelectorAll<HTMLScriptElement>("script[src]")]
  .map(({ src }) => /-(\w{8})\w*\.js$/.exec(src)?.[1])
  .join("");
