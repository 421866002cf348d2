import { zValidator } from '@hono/zod-validator';
import {
  citiesQuerySchema,
  pressureQuerySchema,
  type CitiesResponse,
  type PressureResponse,
} from '@quiltday/contracts/pressure';
import { getRangeBefore, isInRange } from '@quiltday/core/calendar/day';
import type { Instant } from '@quiltday/core/calendar/wallClock';
import { getOutlookRange } from '@quiltday/core/pressure/outlook';
import { Hono } from 'hono';
import { throwIfInvalid } from '../middleware/validation';
import { getDateInZone, type WeatherProvider } from '../providers/weatherProvider';

interface WeatherRouteOptions {
  weather: WeatherProvider;
  getTime: () => Instant;
}

export function createWeatherRoutes({ weather, getTime }: WeatherRouteOptions): Hono {
  const routes = new Hono();

  routes.get('/pressure', zValidator('query', pressureQuerySchema, throwIfInvalid), async (context) => {
    const { lat, lon, pastDayCount } = context.req.valid('query');
    const series = await weather.fetchPressure({ lat, lon }, pastDayCount);
    const today = getDateInZone(getTime(), series.timeZone);
    const outlookRange = getOutlookRange(today);
    const pastRange = getRangeBefore(today, pastDayCount);
    return context.json({
      days: series.days.filter((day) => isInRange(day.date, outlookRange)),
      pastDays: series.days.filter((day) => isInRange(day.date, pastRange)),
    } satisfies PressureResponse);
  });

  routes.get('/cities', zValidator('query', citiesQuerySchema, throwIfInvalid), async (context) => {
    const cities = await weather.searchCities(context.req.valid('query').name);
    return context.json({ cities } satisfies CitiesResponse);
  });

  return routes;
}
