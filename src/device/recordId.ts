export { randomUUID as newRecordId } from 'expo-crypto';
