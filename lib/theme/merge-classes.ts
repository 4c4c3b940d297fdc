import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names. Of two classes that set the same property, the later one is kept. */
export function mergeClasses(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
