import './src/lib/start-up';
import 'expo-router/entry';
