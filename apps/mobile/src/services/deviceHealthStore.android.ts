import * as HealthConnect from 'react-native-health-connect';
import { createHealthConnectStore } from './healthConnectStore';

export const deviceHealthStore = createHealthConnectStore(HealthConnect);
