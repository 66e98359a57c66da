import { Redirect } from 'expo-router';

export function StartRedirect() {
  return <Redirect href="/strategies" />;
}
