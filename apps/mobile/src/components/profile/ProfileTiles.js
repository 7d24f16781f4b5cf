import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';

import { colors } from '../../config/theme';
import { getCountryName } from '../../domain/profile/countries';
import { LEVEL_NAMES } from '../../domain/profile/profile';
import { useChangeLevel } from '../../hooks/profile/useChangeLevel';
import { useUpdateProfile } from '../../hooks/profile/useProfile';
import { SaveErrorNotice } from '../app/SaveErrorNotice';
import { LevelQuestion } from '../assessment/LevelQuestion';
import { Card, Sheet, Text, Touchable, useTileStyle } from '../ui';
import { CountryList } from './CountryList';

const TILE_SURFACE = { flexGrow: 1 };

/** A tile that opens a sheet. `children(saveChoice)` renders the choices, which go to `saveMutation`. */
function ChoiceTile({ label, valueText, icon: Icon, scrolls, saveMutation, children }) {
  const tileStyle = useTileStyle();
  const [isOpen, setIsOpen] = useState(false);

  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Touchable
        label={`${label}: ${valueText}`}
        style={tileStyle}
        surface={TILE_SURFACE}
        onPress={() => setIsOpen(true)}
      >
        <Card flexGrow={1} gap="$xs">
          <Icon size={22} color={colors.text} />
          <Text variant="label" marginTop="$sm">
            {label}
          </Text>
          <Text fontFamily="$semibold">{valueText}</Text>
        </Card>
      </Touchable>
      <Sheet
        title={label}
        isVisible={isOpen}
        scrolls={scrolls}
        onClose={closeSheet}
        onHidden={saveMutation.reset}
      >
        <SaveErrorNotice mutation={saveMutation} />
        {children((choice) => saveMutation.mutate(choice, { onSuccess: closeSheet }))}
      </Sheet>
    </>
  );
}

export function CountryTile({ country }) {
  const updateProfile = useUpdateProfile();
  return (
    <ChoiceTile
      label="Country"
      valueText={getCountryName(country)}
      icon={Globe}
      scrolls={false}
      saveMutation={updateProfile}
    >
      {(saveChoice) => (
        <CountryList value={country} onChange={(code) => saveChoice({ country: code })} />
      )}
    </ChoiceTile>
  );
}

export function LevelTile({ level }) {
  const changeLevel = useChangeLevel();
  return (
    <ChoiceTile
      label="Level"
      valueText={LEVEL_NAMES[level]}
      icon={Gauge}
      saveMutation={changeLevel}
    >
      {(saveChoice) => (
        <>
          <LevelQuestion value={level} onChange={saveChoice} />
          <Text variant="caption">
            A new level changes your plan’s sets and rest, and starts its targets again from your
            last test.
          </Text>
        </>
      )}
    </ChoiceTile>
  );
}
