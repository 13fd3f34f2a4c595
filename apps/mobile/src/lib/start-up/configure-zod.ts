import { Platform } from 'react-native';
import { z } from 'zod';

// The page's content security policy forbids eval, which zod tries as soon as a schema is made.
z.config({ jitless: Platform.OS === 'web' });
