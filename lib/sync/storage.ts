export { default as syncStorage } from "@react-native-async-storage/async-storage";
