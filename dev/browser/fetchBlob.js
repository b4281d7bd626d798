export const fetchBlob = async uri => (await fetch(uri)).blob();
