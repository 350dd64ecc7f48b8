import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';

type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** A feature's screens, by the names of its routes. */
export type ScreenTable<Own> = {
  [Name in keyof Own & keyof Routes]: ComponentType<ScreenProps<Name>>;
};

/** The root stack, with `replace` and `popTo`, for a component that is not itself a screen. */
export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
