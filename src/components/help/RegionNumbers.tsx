import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import {
  buildCallUrl,
  buildTextUrl,
  type CrisisLine,
  type CrisisRegion,
  formatCountryInSentence,
} from '../../domain/crisis';
import { useOpenLink } from '../../hooks/useOpenLink';
import { MIN_TARGET_SIZE, SPACE } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

function useCallNumber(): (phoneNumber: string) => void {
  const openLink = useOpenLink();
  return phoneNumber =>
    openLink(buildCallUrl(phoneNumber), {
      text: phoneNumber,
      reason: 'This device can’t make calls',
    });
}

function LineDetails({ line }: { line: CrisisLine }): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const callNumber = useCallNumber();
  const { name, hours, call, text, textKeyword } = line;

  function textNumber(phoneNumber: string): void {
    const url = buildTextUrl(phoneNumber, textKeyword, Platform.OS);
    openLink(url, { text: phoneNumber, reason: 'This device can’t send texts' });
  }

  return (
    <View style={layoutStyles.tightStack}>
      <View style={layoutStyles.splitRow}>
        <AppText preset="strong" style={layoutStyles.shrink}>
          {name}
        </AppText>
        {hours !== null && (
          <AppText preset="caption" style={layoutStyles.shrink}>
            {hours === '24/7' ? 'Open 24/7' : hours}
          </AppText>
        )}
      </View>
      <View style={layoutStyles.wrappingRow}>
        {call !== null && (
          <Button
            label={`Call ${call}`}
            icon="phone"
            tone="help"
            onPress={() => callNumber(call)}
            style={layoutStyles.grow}
          />
        )}
        {text !== null && (
          <Button
            label={textKeyword ? `Text ${textKeyword} to ${text}` : `Text ${text}`}
            icon="message-text-outline"
            variant="text"
            tone="help"
            onPress={() => textNumber(text)}
            style={styles.textButton}
          />
        )}
      </View>
    </View>
  );
}

export function RegionNumbers({ region }: { region: CrisisRegion }): ReactElement {
  const styles = useStyles();
  const color = usePalette().tones.help.foreground;
  const callNumber = useCallNumber();
  const { emergency, lines } = region;
  const country = formatCountryInSentence(region.country);

  return (
    <View style={styles.region}>
      <AppText preset="caption" isSecondary>
        {emergency === null ? `No numbers are listed for ${country}` : `Numbers for ${country}`}
      </AppText>
      {lines.map(line => (
        <LineDetails key={line.name} line={line} />
      ))}
      {emergency === null ? (
        <AppText>If you are in danger right now, call your local emergency number.</AppText>
      ) : (
        <Touchable onPress={() => callNumber(emergency)} style={styles.emergency}>
          <AppText>
            If you are in danger right now,{' '}
            <AppText preset="strong" color={color} style={styles.emergencyNumber}>
              call&nbsp;{emergency}
            </AppText>
            .
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  region: { gap: SPACE.md },
  textButton: { flexGrow: 1, borderWidth: 1, borderColor: palette.tones.help.foreground },
  emergency: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, marginVertical: -SPACE.xs },
  emergencyNumber: { textDecorationLine: 'underline' },
}));
