export interface JobsTables {
  leases: { name: string; holder: string; expires_at: string };
}
