export { excerptOf, paragraphsOf } from '@arengo/contract/core';
