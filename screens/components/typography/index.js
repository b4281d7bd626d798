export {default as SectionTitle} from './SectionTitle';
export * from './textVariants';
