import {StyleSheet} from 'react-native';
import {LabelText} from './textVariants';

const SectionTitle = ({style, ...props}) => (
    <LabelText role="heading" color="textSecondary" style={[styles.title, style]} {...props} />
);

const styles = StyleSheet.create({
    title: {textTransform: 'uppercase', letterSpacing: 0.8}
});

export default SectionTitle;
