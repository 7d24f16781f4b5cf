import Trophy from 'lucide-react-native/icons/trophy';

import { colors } from '../../config/theme';
import { formatNumber } from '../../utils/format';
import { Card, ListRow, Text } from '../ui';

export function NewBestList({ newBests }) {
  return (
    <Card variant="list" role="group" aria-label="New personal bests">
      {newBests.map(({ kind, label, valueText, previousValue }) => (
        <ListRow
          key={kind}
          leading={<Trophy size={20} color={colors.warning} />}
          title={label}
          subtitle={`Was ${formatNumber(previousValue)}`}
          trailing={<Text variant="strong">{valueText}</Text>}
        />
      ))}
    </Card>
  );
}
