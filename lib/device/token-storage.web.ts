export { default as tokenStorage } from "@react-native-async-storage/async-storage";
