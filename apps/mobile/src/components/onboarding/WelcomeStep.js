import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { Button, Column, Entrance, Heading, Logo, Row, Screen, Text } from '../ui';
import { SitUpIllustration } from './SitUpIllustration';

export function WelcomeStep({ onNext }) {
  return (
    <Screen
      footer={
        <>
          <Text variant="caption" textAlign="center">
            Free to try. No account needed.
          </Text>
          <Button label="Get started" onPress={onNext} />
          <RestoreBackupButton onRestored={onNext} />
        </>
      }
    >
      <Row justifyContent="center">
        <Logo />
      </Row>
      <Column flexGrow={1} justifyContent="center" gap="$xl">
        <SitUpIllustration />
        <Entrance index={1}>
          <Column gap="$md">
            <Heading level={1} variant="figure" textAlign="center">
              {'You sit up.\nUpcurl counts.'}
            </Heading>
            <Text color="$textSecondary" textAlign="center">
              Every rep is counted aloud from your camera, in a plan that grows with you.
            </Text>
          </Column>
        </Entrance>
      </Column>
    </Screen>
  );
}
