/** Tracks which numbered updates have arrived. They can arrive in any order, or never. */
export class SequenceTracker {
  private contiguousSequence = 0;
  private readonly laterSequences = new Set<number>();

  addSequence(sequence: number): void {
    this.laterSequences.add(sequence);
    this.addSequencesUpTo(this.contiguousSequence);
  }

  addSequencesUpTo(sequence: number): void {
    this.contiguousSequence = Math.max(this.contiguousSequence, sequence);
    while (this.laterSequences.delete(this.contiguousSequence + 1)) {
      this.contiguousSequence += 1;
    }
  }

  getContiguousSequence(): number {
    return this.contiguousSequence;
  }

  hasSequencesUpTo(sequence: number): boolean {
    return this.contiguousSequence >= sequence;
  }
}
