const NewBadgeSheet = () => null;

export default NewBadgeSheet;
