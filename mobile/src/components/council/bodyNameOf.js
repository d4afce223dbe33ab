/** The name of a meeting's body, unless its title already says it. */
export const bodyNameOf = ({ title, bodyName }) => (title.includes(bodyName) ? null : bodyName);
