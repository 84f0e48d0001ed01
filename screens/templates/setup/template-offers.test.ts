import { MINUTE_MS, previewSchedule } from '@sidetowel/shared';
import fc from 'fast-check';
import { buildStoredLocation, buildStoredTemplate } from '../../../test/support/template-fixtures';
import {
  listLocationOffers,
  listStarterOffers,
  toLocationWrite,
  toStarterWrite,
} from './template-offers';

const NOON = '2027-03-01T12:00-05:00';
const downtown = buildStoredLocation();
const airport = buildStoredLocation();
const waikiki = buildStoredLocation({ timeZone: 'Pacific/Honolulu' });

describe('starter offers', () => {
  const findOpeningOffer = (templates, locations) =>
    listStarterOffers(templates, locations, NOON).find(offer => offer.id === 'opening');
  const opening = buildStoredTemplate({ title: 'OPENING checklist', locationIds: [downtown.id] });

  it('make no past-due task at any time of day when deferred', () => {
    const targets = [downtown, waikiki];
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 14 * 24 * 60 }), elapsedMinutes => {
        const now = Date.parse(NOON) + elapsedMinutes * MINUTE_MS;
        for (const offer of listStarterOffers([], targets, now)) {
          const schedule = toStarterWrite(offer, true);
          expect(previewSchedule({ schedule, targets, now }).lateStart).toBeNull();
        }
      }),
      { seed: 1 },
    );
  });

  it('start today when the user includes today', () => {
    const write = toStarterWrite(findOpeningOffer([], [downtown]), false);
    expect(write.recurrence.startDate).toBe('2027-03-01');
  });

  it('go only to the locations that lack the template', () => {
    expect(findOpeningOffer([opening], [downtown, airport]).locationIds).toEqual([airport.id]);
  });

  it('are already added once every location has the template', () => {
    expect(findOpeningOffer([opening], [downtown]).isAlreadyAdded).toBe(true);
  });

  it('ignore an archived template', () => {
    expect(findOpeningOffer([{ ...opening, archived: true }], [downtown]).isAlreadyAdded).toBe(
      false,
    );
  });
});

describe('offers to a new location', () => {
  function listOffers(overrides) {
    const template = buildStoredTemplate({ locationIds: [downtown.id], ...overrides });
    return listLocationOffers([template], airport.id, {
      user: { role: 'owner' },
      locations: [downtown, airport, waikiki],
      now: NOON,
    });
  }

  it.each([
    ['an archived template', { archived: true }],
    ['a template for equipment', { equipmentIds: ['fryer'] }],
    ['a one-off that has passed', { recurrence: { type: 'once', startDate: '2027-02-01' } }],
  ])('leave out %s', (_, overrides) => {
    expect(listOffers(overrides)).toEqual([]);
  });

  it('add the location to the template’s own', () => {
    const [offer] = listOffers();
    expect(toLocationWrite(offer, false).locationIds).toEqual([downtown.id, airport.id]);
  });

  it('skip today when its time has passed everywhere', () => {
    const [offer] = listOffers();
    expect(toLocationWrite(offer, true).recurrence.startDate).toBe('2027-03-02');
  });

  it('never take today’s upcoming task from another location', () => {
    const [offer] = listOffers({ locationIds: [waikiki.id] });
    expect(toLocationWrite(offer, true).recurrence.startDate).toBe('2027-02-01');
  });
});
