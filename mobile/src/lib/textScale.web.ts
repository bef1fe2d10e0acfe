import { usualRem } from '../styles/type';
import { observable, useObservable } from './observable';

// No event says that the browser's text size has changed, but a box of 1 rem changes with it.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: absolute; width: 1rem';
const measure = (): number => ruler.offsetWidth / usualRem;
const scale = observable(measure());
new ResizeObserver(() => scale.set(measure())).observe(ruler);

export function useTextScale(): number {
  return useObservable(scale);
}
