import { LegalDocument } from '../../components/legal/LegalDocument';
import { PRIVACY_POLICY } from '../../components/legal/privacyPolicy';
import { TERMS_OF_USE } from '../../components/legal/termsOfUse';
import { Screen } from '../../components/ui';

const LegalScreen = ({ title, ...content }) => (
  <Screen title={title}>
    <LegalDocument {...content} />
  </Screen>
);

export const PrivacyScreen = () => <LegalScreen {...PRIVACY_POLICY} />;

export const TermsScreen = () => <LegalScreen {...TERMS_OF_USE} />;
