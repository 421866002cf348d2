import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import { createHealthKitStore } from './healthKitStore';

export const deviceHealthStore = createHealthKitStore(HealthKit, openURL);
