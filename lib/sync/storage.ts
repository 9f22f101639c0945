import AsyncStorage from "@react-native-async-storage/async-storage";
import { shardedStorage } from "./sharded-storage";
import type { SyncStorage } from "./shelf";

export const syncStorage: SyncStorage = shardedStorage(AsyncStorage);
