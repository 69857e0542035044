// The default store, unlike a named one, keeps itself out of iCloud backups.
export {default as storage} from '@react-native-async-storage/async-storage';
