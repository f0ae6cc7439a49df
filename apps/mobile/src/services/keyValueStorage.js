/** KeyValueStorage: AsyncStorage's getItem, setItem and removeItem. */
export { default as keyValueStorage } from "@react-native-async-storage/async-storage";
