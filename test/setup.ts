import {configure} from '@testing-library/react-native';

// The first render of a file loads React Native's lazy modules, which exceeds the 1 s default.
configure({asyncUtilTimeout: 20000});
