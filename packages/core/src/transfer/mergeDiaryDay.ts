import { SLOTS } from '../calendar/diaryTime';
import { getSlotValue, setTooUnwell, type DiaryDay } from '../diary/diaryDay';
import { isEntryEmpty, isFilled, isRated, type Entry } from '../diary/entry';
import { SYMPTOMS, type Symptom } from '../diary/ratings';

/** A real rating always beats a value that Bad day filled in. Otherwise the stored value wins. */
function selectSymptomSource(stored: Entry, imported: Entry, symptom: Symptom): Entry {
  if (stored[symptom] === null) return imported;
  return isFilled(stored, symptom) && isRated(imported, symptom) ? imported : stored;
}

/** Leaves `editedAt` unchanged, so a widget tap that is still in the inbox also wins over the import. */
function mergeEntry(stored: Entry, imported: Entry): Entry {
  const selectSource = (symptom: Symptom): Entry => selectSymptomSource(stored, imported, symptom);
  const { source, createdAt } = isEntryEmpty(stored) ? imported : stored;
  return {
    ...stored,
    pain: selectSource('pain').pain,
    fatigue: selectSource('fatigue').fatigue,
    fog: selectSource('fog').fog,
    sleepQuality: stored.sleepQuality ?? imported.sleepQuality,
    sleepHours: stored.sleepHours ?? imported.sleepHours,
    regions: stored.regions.length > 0 ? stored.regions : imported.regions,
    tags: stored.tags.length > 0 ? stored.tags : imported.tags,
    note: stored.note ?? imported.note,
    badDay: stored.badDay || imported.badDay,
    filled: SYMPTOMS.filter((symptom) => isFilled(selectSource(symptom), symptom)),
    source,
    createdAt,
  };
}

/** A date has one value of each sleep field, so a value stored on either slot wins. */
function removeSupersededSleep(imported: Entry, storedDay: DiaryDay): Entry {
  const hasQuality = getSlotValue(storedDay, imported.slot, 'sleepQuality') !== null;
  const hasHours = getSlotValue(storedDay, imported.slot, 'sleepHours') !== null;
  return {
    ...imported,
    sleepQuality: hasQuality ? null : imported.sleepQuality,
    sleepHours: hasHours ? null : imported.sleepHours,
  };
}

/** Fills the empty fields of `stored` from `imported`. */
export function mergeDiaryDay(stored: DiaryDay, imported: DiaryDay): DiaryDay {
  const merged = { ...stored };
  for (const slot of SLOTS) {
    const storedEntry = stored[slot];
    const importedEntry = imported[slot] && removeSupersededSleep(imported[slot], stored);
    if (!importedEntry || isEntryEmpty(importedEntry)) continue;
    merged[slot] = storedEntry ? mergeEntry(storedEntry, importedEntry) : importedEntry;
  }
  return setTooUnwell(merged, stored.tooUnwell || imported.tooUnwell);
}
