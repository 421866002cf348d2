import { citiesResponseSchema, pressureResponseSchema } from '@quiltday/contracts/pressure';
import { roundCoordinates } from '@quiltday/core/pressure/savedLocation';
import type { AxiosInstance } from 'axios';
import type { z } from 'zod';
import type { PressureService } from '../types/pressureService';
import { ApiRequestError } from './apiClient';

export function createHttpPressureService(apiClient: AxiosInstance): PressureService {
  /** Null when the request fails or the response body does not match `schema`. */
  async function fetchBody<Body>(
    path: string,
    params: object,
    schema: z.ZodType<Body>,
  ): Promise<Body | null> {
    try {
      const response = await apiClient.get<unknown>(path, { params });
      return schema.safeParse(response.data).data ?? null;
    } catch (error) {
      if (error instanceof ApiRequestError) return null;
      throw error;
    }
  }

  return {
    fetchDays: async (coordinates, pastDayCount) => {
      const params = { ...roundCoordinates(coordinates), pastDayCount };
      const body = await fetchBody('/pressure', params, pressureResponseSchema);
      if (body === null) return { kind: 'unavailable' };
      return { kind: 'loaded', days: [...body.pastDays, ...body.days] };
    },
    searchCities: async (name) => {
      const body = await fetchBody('/cities', { name }, citiesResponseSchema);
      if (body === null) return { kind: 'unavailable' };
      return body.cities.length === 0 ? { kind: 'noMatch' } : { kind: 'found', cities: body.cities };
    },
  };
}
