import { useBoardFilters } from '../../../hooks/community/useBoardFilters';
import { useProfile } from '../../../hooks/profile/useProfile';
import { CountryList } from '../../profile/CountryList';
import { ChoiceGroup, PillGroup, Sheet } from '../../ui';
import { ALL_COUNTRIES, LEVEL_OPTIONS, PERIOD_OPTIONS } from './filterOptions';

/** Render this outside the board's list: in a browser, a list nested in another cannot scroll. */
export function FilterSheets({ openTitle, onClose }) {
  const { filters, setFilter } = useBoardFilters();
  const regionOptions = [ALL_COUNTRIES, { value: useProfile().data?.country, label: 'My country' }];

  const getSheetProps = (title) => ({ title, isVisible: title === openTitle, onClose });

  const getFieldProps = (name) => ({
    value: filters[name],
    onChange(value) {
      onClose();
      setFilter(name, value);
    },
  });

  return (
    <>
      <Sheet {...getSheetProps('Period')}>
        <ChoiceGroup label="Period" options={PERIOD_OPTIONS} {...getFieldProps('period')} />
      </Sheet>
      <Sheet {...getSheetProps('Country')} scrolls={false}>
        <PillGroup label="Region" options={regionOptions} {...getFieldProps('country')} />
        <CountryList {...getFieldProps('country')} />
      </Sheet>
      <Sheet {...getSheetProps('Level')}>
        <ChoiceGroup label="Level" options={LEVEL_OPTIONS} {...getFieldProps('level')} />
      </Sheet>
    </>
  );
}
