import type { ComponentType } from 'react';

/** The screen component of each route in `Routes`. */
export type ScreenMap<Routes> = Record<keyof Routes, ComponentType>;
