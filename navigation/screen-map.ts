import type { ComponentType } from 'react';

/** The screen component of each route in `Routes`. */
export type ScreenMap<Routes> = Partial<Record<keyof Routes, ComponentType>>;
