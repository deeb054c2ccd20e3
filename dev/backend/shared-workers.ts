// The emulator starts a process for each function, which takes seconds and about 130 MB. So the
// functions port passes every request to one function, which calls the one that this header names.
export const SHARED_FUNCTION = 'anyRequest';
export const FUNCTION_HEADER = 'x-showfinch-function';
