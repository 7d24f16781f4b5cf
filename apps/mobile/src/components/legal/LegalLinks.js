import { Row, Text, Touchable } from '../ui';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

const LINK_SURFACE = { paddingHorizontal: '$md' };

export function LegalLinks({ onOpenDocument }) {
  return (
    <Row flexWrap="wrap" justifyContent="center">
      {[TERMS_OF_USE, PRIVACY_POLICY].map((legalDocument) => (
        <Touchable
          key={legalDocument.title}
          surface={LINK_SURFACE}
          onPress={() => onOpenDocument(legalDocument)}
        >
          <Text variant="caption" textDecorationLine="underline">
            {legalDocument.title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
