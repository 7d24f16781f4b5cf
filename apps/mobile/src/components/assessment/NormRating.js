import times from 'lodash/times';

import { BAND_COUNT, formatAgeGroup, rateMaxReps } from '../../domain/plan/norms';
import { formatCount } from '../../utils/format';
import { Card, Column, Row, Text } from '../ui';

export const BAND_NAMES = {
  veryPoor: 'Starting out',
  poor: 'Well below average',
  belowAverage: 'Below average',
  average: 'Average',
  aboveAverage: 'Above average',
  good: 'Good',
  excellent: 'Excellent',
};

const GROUP_NAMES = { female: 'women', male: 'men' };

export function NormRating({ maxReps, normGroup }) {
  const { band, bandIndex, nextBandMinReps } = rateMaxReps(maxReps, normGroup);
  return (
    <Card role="status" aria-live="polite" aria-label="Rating">
      <Column gap="$xxs">
        <Text variant="heading">{BAND_NAMES[band]}</Text>
        <Text color="$textSecondary">
          For {GROUP_NAMES[normGroup.sex]} aged {formatAgeGroup(normGroup.ageGroup)}.{' '}
          {nextBandMinReps
            ? `The next band starts at ${formatCount(nextBandMinReps, 'rep')}.`
            : 'That’s the top band.'}
        </Text>
      </Column>
      <Row aria-hidden gap="$xs">
        {times(BAND_COUNT, (index) => (
          <Column
            key={index}
            flex={1}
            height={6}
            borderRadius="$round"
            backgroundColor={index <= bandIndex ? '$flame' : '$fillSelected'}
          />
        ))}
      </Row>
      <Text variant="caption">A rough guide, from YMCA norms for the general public.</Text>
    </Card>
  );
}
