import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';

import { IconButton } from './Button';
import { ContentColumn, Row } from './Layout';
import { Heading } from './Text';

export function ScreenHeader({ title, right, ...layoutProps }) {
  const navigation = useNavigation();
  return (
    <ContentColumn paddingHorizontal="$sm" paddingVertical="$xs" {...layoutProps}>
      <Row gap="$sm">
        <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
        <Heading level={1} variant="strong" flex={1} textAlign="center" numberOfLines={1}>
          {title}
        </Heading>
        <Row minWidth="$touchTarget" justifyContent="flex-end">
          {right}
        </Row>
      </Row>
    </ContentColumn>
  );
}
