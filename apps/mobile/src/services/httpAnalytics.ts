import type { AxiosInstance } from 'axios';
import type { Analytics } from '../types/analytics';

export function createHttpAnalytics(apiClient: AxiosInstance): Analytics {
  return {
    sendEvent: async (name) => {
      await apiClient.post('/events', { name });
    },
  };
}
