import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRoot = createNavigationContainerRef();
