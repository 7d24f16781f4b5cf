import xor from 'lodash/xor';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { LicenseRow } from '../../components/legal/LicenseRow';
import { QueryBoundary, Screen, Text } from '../../components/ui';
import { useLicenses } from '../../hooks/legal/useLicenses';

const INTRODUCTION = (
  <Text color="$textSecondary" marginBottom="$sm">
    Upcurl is built on this open-source work. Tap a name to read its licence.
  </Text>
);

export function LicensesScreen() {
  const licensesQuery = useLicenses();
  const [expandedNames, setExpandedNames] = useState([]);

  const renderLicense = ({ item }) => (
    <LicenseRow
      {...item}
      isExpanded={expandedNames.includes(item.name)}
      onPress={() => setExpandedNames(xor(expandedNames, [item.name]))}
    />
  );

  return (
    <Screen title="Licences" scrolls={false}>
      <QueryBoundary queries={[licensesQuery]} errorMessage="The licences couldn’t be loaded.">
        {(licenses) => (
          <FlatList
            data={licenses}
            extraData={expandedNames}
            keyExtractor={({ name }) => name}
            renderItem={renderLicense}
            ListHeaderComponent={INTRODUCTION}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
