/** What a dialog asks. It always offers Cancel as well. */
export interface Question {
  title: string;
  message?: string;
  confirm: string;
  destructive?: boolean;
  alternative?: string;
}

export type Reply = 'confirm' | 'alternative' | 'cancel';
