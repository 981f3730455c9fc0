import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Brand from '../../components/Brand';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import PageTitle from '../../components/layout/PageTitle';
import Row from '../../components/layout/Row';
import SegmentedControl from '../../components/SegmentedControl';
import { useLanguage } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/dimensions';
import WelcomeArtwork from './WelcomeArtwork';

const BENEFITS = [
  { name: 'costs', icon: 'eye-outline' },
  { name: 'privacy', icon: 'lock-outline' },
  { name: 'ads', icon: 'advertisements-off' },
] as const;

const WelcomeScreen = ({ navigation }: ScreenProps<'Welcome'>) => {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.screen, { paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.artwork}>
        <WelcomeArtwork />
        <Row
          justify="space-between"
          style={[styles.header, { marginTop: insets.top }]}
        >
          <Brand color="onGradient" />
          <SegmentedControl
            isCompact
            label={t('profile.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={value => preferences.setState({ language: value })}
          />
        </Row>
      </View>
      <View style={styles.content}>
        <PageTitle
          title={t('welcome.title')}
          subtitle={t('welcome.subtitle')}
        />
        <Row justify="space-between" canWrap style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name} gap="xs">
              <Icon name={icon} size={18} color="primary" />
              <AppText variant="badge">{t(`welcome.benefits.${name}`)}</AppText>
            </Row>
          ))}
        </Row>
        <Button
          label={t('auth.register')}
          onPress={() => navigation.navigate('Register')}
        />
        <Button
          variant="secondary"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          isCompact
          variant="link"
          label={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  artwork: { flexGrow: 1, minHeight: 276 },
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  benefits: { marginBottom: spacing.sm },
});

export default WelcomeScreen;
