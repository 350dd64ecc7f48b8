import 'react-native-get-random-values';
import './plural-rules';
