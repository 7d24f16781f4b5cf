import { useState } from 'react';

import { Row, Sheet, Text, Touchable } from '../ui';
import { LegalDocument } from './LegalDocument';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

const LINK_SURFACE = { paddingHorizontal: '$md' };

function LegalLink({ title, ...content }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable surface={LINK_SURFACE} onPress={() => setIsOpen(true)}>
        <Text variant="caption" textDecorationLine="underline">
          {title}
        </Text>
      </Touchable>
      <Sheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <LegalDocument {...content} />
      </Sheet>
    </>
  );
}

/** Opens the terms and the privacy policy in sheets, so it also works inside a modal. */
export function LegalLinks() {
  return (
    <Row flexWrap="wrap" justifyContent="center">
      <LegalLink {...TERMS_OF_USE} />
      <LegalLink {...PRIVACY_POLICY} />
    </Row>
  );
}
