export { default as largeValueStorage } from '@react-native-async-storage/async-storage';
