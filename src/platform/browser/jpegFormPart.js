export const jpegFormPart = async uri => (await fetch(uri)).blob();
