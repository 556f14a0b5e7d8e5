import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SignInChoices } from '../components/SignInChoices';

export function WelcomeScreen() {
  const { t } = useTranslation('accounts');

  return (
    <SafeAreaView style={styles.screen}>
      <SignInChoices title={t('welcome.title')} description={t('welcome.description')} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
