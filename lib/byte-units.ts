/** The app uses powers of 1024 everywhere, as `ls -h`, `df -h` and `free -h` do. */
export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = BYTES_PER_KILOBYTE ** 2;
export const BYTES_PER_GIGABYTE = BYTES_PER_KILOBYTE ** 3;
