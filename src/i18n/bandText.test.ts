import { getForecastBandMessage } from './bandText';

const BAND_CUTS = [0.6, 0.7, 0.8];

describe('getForecastBandMessage', () => {
  it('returns null when the band matches the forecast', () => {
    expect(
      getForecastBandMessage(
        { band: 'borderline', loweredReason: 'lowerForecast' },
        0.65,
        BAND_CUTS,
      ),
    ).toBeNull();
  });

  it('names mastery when it sets a lower band', () => {
    expect(
      getForecastBandMessage({ band: 'borderline', loweredReason: null }, 0.75, BAND_CUTS),
    ).toMatch(/^This band follows your mastery/);
  });

  it('names the section minimum when it withholds the top band', () => {
    expect(
      getForecastBandMessage(
        { band: 'nearPassing', loweredReason: 'sectionBelowMinimum' },
        0.85,
        BAND_CUTS,
      ),
    ).toMatch(/a subject is under the exam's minimum/);
  });
});
