import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { colors } from '../../config/theme';
import { getCountryFlag, getCountryName, searchCountries } from '../../domain/profile/countries';
import { Column, EmptyState, ListRow, Text, TextField } from '../ui';

/** A searchable list of countries that fills its parent. `value` is an ISO code or null. */
export function CountryList({ value, onChange }) {
  const [query, setQuery] = useState('');
  // Only the initial value is listed first, so that a row does not move when it is chosen.
  const [initialCode] = useState(value);

  const codes = useMemo(() => {
    const matchingCodes = searchCountries(query);
    return query ? matchingCodes : sortBy(matchingCodes, (code) => code !== initialCode);
  }, [query, initialCode]);

  const renderCountry = ({ item: code }) => (
    <ListRow
      role="radio"
      aria-checked={code === value}
      label={getCountryName(code)}
      title={getCountryName(code)}
      leading={<Text variant="heading">{getCountryFlag(code)}</Text>}
      trailing={code === value && <Check size={20} color={colors.text} />}
      onPress={() => onChange(code)}
    />
  );

  return (
    <Column flex={1} gap="$sm">
      <TextField
        label="Search countries"
        placeholder="Search countries"
        isLabelHidden
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {codes.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No country found"
          message="Try its English name or two-letter code."
        />
      ) : (
        <FlatList
          role="radiogroup"
          aria-label="Country"
          data={codes}
          extraData={value}
          keyExtractor={(code) => code}
          renderItem={renderCountry}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Column>
  );
}
