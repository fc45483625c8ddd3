import type { ReactElement } from 'react';
import { type PillOption, PillSwitch } from '../../components/common/PillSwitch';
import { Screen } from '../../components/screen/Screen';
import type { ThemePreference } from '../../domain/settings';
import { useCommit } from '../../hooks/useCommit';
import { useAppSelector } from '../../store/selectors';
import { updateSettings } from '../../store/slices/settings';
import { AboutSection } from './sections/AboutSection';
import { DataSection } from './sections/DataSection';
import { HelpSection } from './sections/HelpSection';
import { ReminderSection } from './sections/ReminderSection';
import { Section } from './sections/Section';

const THEME_OPTIONS: readonly PillOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const commitAction = useCommit();
  const themePreference = useAppSelector(state => state.settings.theme);
  return (
    <Screen header={{ title: 'Settings' }}>
      <ReminderSection />
      <Section title="Theme">
        <PillSwitch
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={theme => commitAction(updateSettings({ theme }))}
        />
      </Section>
      <DataSection />
      <HelpSection />
      <AboutSection />
    </Screen>
  );
}
