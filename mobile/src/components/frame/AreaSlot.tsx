import { use, type ReactNode } from 'react';
import { AreasContext } from '../../context/AreasContext';

interface Props {
  name: 'headerAction' | 'homePanel' | 'background';
}

/** Draws what the areas supply for one place in the frame. */
export function AreaSlot({ name }: Props): ReactNode {
  return use(AreasContext).map(
    ({ [name]: Part }, index) => Part && <Part key={index} />,
  );
}
