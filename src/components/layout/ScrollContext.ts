import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `Screen` to a view inside it. */
export const ScrollContext = createContext<((view: View) => void) | null>(null);
