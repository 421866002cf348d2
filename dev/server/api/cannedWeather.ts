import { addDays, listDays, toDayIndex, type Day } from '@quiltday/core/calendar/day';
import { OUTLOOK_DAY_COUNT, type DailyPressure } from '@quiltday/core/pressure/pressureDay';
import { roundCoordinates, type City, type Coordinates } from '@quiltday/core/pressure/savedLocation';
import { getDateInZone, type WeatherProvider } from '@quiltday/server/providers/weatherProvider';
import { getBrowserState } from './browserState';

const CITIES: readonly City[] = [
  { id: 1, name: 'Leeds', region: 'England', country: 'United Kingdom', lat: 53.8, lon: -1.55 },
  { id: 2, name: 'London', region: 'England', country: 'United Kingdom', lat: 51.51, lon: -0.13 },
  { id: 3, name: 'London', region: 'Ontario', country: 'Canada', lat: 42.98, lon: -81.23 },
  { id: 4, name: 'Manchester', region: 'England', country: 'United Kingdom', lat: 53.48, lon: -2.24 },
  { id: 5, name: 'Glasgow', region: 'Scotland', country: 'United Kingdom', lat: 55.87, lon: -4.26 },
  { id: 6, name: 'Dublin', region: 'Leinster', country: 'Ireland', lat: 53.33, lon: -6.25 },
  { id: 7, name: 'Paris', region: 'Île-de-France', country: 'France', lat: 48.85, lon: 2.35 },
  { id: 8, name: 'Berlin', region: null, country: 'Germany', lat: 52.52, lon: 13.41 },
  { id: 9, name: 'New York', region: 'New York', country: 'United States', lat: 40.71, lon: -74.01 },
  { id: 10, name: 'Portland', region: 'Oregon', country: 'United States', lat: 45.52, lon: -122.68 },
  { id: 11, name: 'Portland', region: 'Maine', country: 'United States', lat: 43.66, lon: -70.26 },
  { id: 12, name: 'Sydney', region: 'New South Wales', country: 'Australia', lat: -33.87, lon: 151.21 },
];

// Any five consecutive values have a single maximum of at least 5 hPa.
const SWING_CYCLE_HPA = [3, 5, 12, 6, 2, 4, 9, 3, 1, 7, 14, 4, 2];

function createCannedDay(coordinates: Coordinates, date: Day): DailyPressure {
  const { lat, lon } = roundCoordinates(coordinates);
  const phase = toDayIndex(date) + Math.round(Math.abs(lat + lon) * 10);
  const swingHpa = SWING_CYCLE_HPA[phase % SWING_CYCLE_HPA.length] ?? 0;
  const maxHpa = 1014 + (phase % 7);
  return { date, minHpa: maxHpa - swingHpa, maxHpa, swingHpa };
}

/** Pressure is a function of location and date. Every location uses the browser's time zone. */
export const cannedWeather: WeatherProvider = {
  fetchPressure: (coordinates, pastDayCount) => {
    const { time, timeZone } = getBrowserState();
    const today = getDateInZone(time, timeZone);
    const dates = listDays({ start: addDays(today, -pastDayCount), end: addDays(today, OUTLOOK_DAY_COUNT) });
    return Promise.resolve({ timeZone, days: dates.map((date) => createCannedDay(coordinates, date)) });
  },
  searchCities: (name) =>
    Promise.resolve(CITIES.filter((city) => city.name.toLowerCase().startsWith(name.toLowerCase()))),
};
