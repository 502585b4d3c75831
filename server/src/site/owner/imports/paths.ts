import type {Actor} from '../../../features/auth/actor';
import {buildBrandPath} from '../../paths';

export function buildImportPath({brand}: Actor, ...segments: string[]): string {
  return buildBrandPath(brand.id, 'import', ...segments);
}
