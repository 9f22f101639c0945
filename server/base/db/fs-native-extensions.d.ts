// Version 1.6 brings its own types, but crashes Node 20 on load.
declare module "fs-native-extensions" {
  export function tryLock(descriptor: number): boolean;
}
