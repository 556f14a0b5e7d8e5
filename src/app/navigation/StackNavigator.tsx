import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType } from 'react';
import type { RouteParams, Routes, ScreenDefinitions } from '../../shared/navigation/routes';
import { fonts, useTheme, type Theme } from '../../shared/theme';
import { ErrorBoundary } from '../../shared/ui';

const Stack = createNativeStackNavigator();

type ContainerProps = ComponentProps<typeof NavigationContainer<RouteParams>>;

interface StackNavigatorProps extends Omit<ContainerProps, 'children' | 'theme'> {
  screens: ScreenDefinitions;
  initialRouteName: keyof Routes;
}

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

export function StackNavigator({
  screens,
  initialRouteName,
  ...containerProps
}: StackNavigatorProps) {
  const theme = useTheme();

  return (
    <NavigationContainer theme={toNavigationTheme(theme)} {...containerProps}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{
          title: '',
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
        }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {Object.entries(screens).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
